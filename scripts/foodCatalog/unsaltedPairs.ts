export type UnsaltedPair = [saltedFdcId: number, unsaltedFdcId: number];

/**
 * Chicken with no cooking method. USDA's value is that of seasoned rotisserie chicken, so it
 * includes salt although the recipe lists none. The pair is the same part, roasted plain.
 */
export const SEASONED_PAIRS: UnsaltedPair[] = [
  [2705929, 171054], // Chicken, skin not specified
  [2705931, 171054], // Chicken, skin not eaten
  [2705930, 171450], // Chicken, skin eaten
  [2705954, 171477], // Breast, skin not eaten
  [2705953, 171075], // Breast, skin eaten
  [2706027, 173625], // Thigh, skin eaten
  [2706000, 173612], // Drumstick, skin eaten
  [2705982, 173617], // Leg, skin eaten
  [2706056, 173630], // Wing
];

/**
 * Survey foods cooked with salt, each with the SR Legacy record of the same food without it.
 * Foods named as made with butter, milk or sauce, foods whose recipe is breaded or canned, and
 * restaurant foods have no pair, because leaving out the salt would not remove their other sodium.
 */
export const UNSALTED_PAIRS: UnsaltedPair[] = [
  // Rice, pasta and grains
  [2708408, 168878], // White rice
  [2708403, 168878], // White rice, fat not specified
  [2708404, 168878], // White rice, made with oil
  [2708402, 168878], // Rice, type not specified
  [2708414, 169704], // Brown rice
  [2708409, 169704], // Brown rice, fat not specified
  [2708410, 169704], // Brown rice, made with oil
  [2708424, 168897], // Wild rice
  [2708423, 168897], // Wild rice, fat not specified
  [2708357, 169737], // Pasta
  [2708358, 168910], // Whole grain pasta
  [2708352, 169732], // Egg noodles
  [2708356, 168914], // Rice noodles
  [2708400, 168917], // Quinoa
  [2708399, 168917], // Quinoa, fat not specified
  [2708441, 169700], // Couscous
  [2708361, 170285], // Barley
  [2708377, 168871], // Millet
  [2708440, 170287], // Bulgur
  [2708362, 170686], // Buckwheat groats

  // Hot cereal, made with water
  [2708381, 173905], // Oatmeal
  [2708380, 173905], // Oatmeal, type not specified
  [2708365, 171655], // Grits
  [2708363, 171655], // Grits, type not specified
  [2708434, 171657], // Cream of wheat
  [2708433, 171657], // Cream of wheat, type not specified
  [2708442, 171668], // Whole wheat cereal

  // Vegetables
  [2709645, 169967], // Broccoli, fresh
  [2709646, 169969], // Broccoli, frozen
  [2709647, 169967], // Broccoli, form not specified
  [2709650, 169967], // Broccoli, fresh, with oil
  [2709852, 169141], // Green beans, fresh
  [2709853, 169963], // Green beans, frozen
  [2709859, 169141], // Green beans, fresh, with oil
  [2709664, 170394], // Carrots, fresh
  [2709665, 169984], // Carrots, frozen
  [2709669, 170394], // Carrots, form not specified
  [2709667, 170394], // Carrots, fresh, with oil
  [2709910, 169999], // Corn, fresh
  [2709911, 168399], // Corn, frozen
  [2709959, 170420], // Green peas, fresh
  [2709960, 170017], // Green peas, frozen
  [2709962, 170017], // Green peas, form not specified
  [2709897, 170397], // Cauliflower, fresh
  [2709898, 170399], // Cauliflower, frozen
  [2709899, 170397], // Cauliflower, form not specified
  [2709902, 170397], // Cauliflower, fresh, with oil
  [2709881, 169971], // Brussels sprouts, fresh
  [2709882, 169973], // Brussels sprouts, frozen
  [2709884, 169971], // Brussels sprouts, fresh, fat added
  [2709615, 168463], // Spinach, fresh
  [2709616, 169288], // Spinach, frozen
  [2709620, 168463], // Spinach, form not specified
  [2709618, 168463], // Spinach, fresh, with oil
  [2710013, 170472], // Mixed vegetables, frozen
  [2710015, 170472], // Mixed vegetables, form not specified
  [2709685, 170018], // Peas and carrots, frozen
  [2709834, 168390], // Asparagus, fresh
  [2709841, 168390], // Asparagus, fresh, with oil
  [2709991, 170488], // Summer squash, fresh
  [2709993, 170488], // Summer squash, form not specified
  [2709997, 170488], // Summer squash, fresh, with oil
  [2709694, 170490], // Winter squash
  [2709950, 170001], // Onions
  [2709951, 170001], // Onions, fat added
  [2709577, 170407], // Collards, fresh
  [2709634, 170466], // Turnip greens, fresh
  [2709600, 169238], // Kale, fresh
  [2709603, 169238], // Kale, fresh, fat added
  [2709889, 169976], // Green cabbage
  [2709891, 169976], // Green cabbage, with oil
  [2709937, 169252], // Mushrooms, fresh
  [2709938, 169252], // Mushrooms, form not specified
  [2709941, 169252], // Mushrooms, fresh, with oil
  [2709872, 169146], // Beets, fresh
  [2709558, 169131], // Plantain
  [2709946, 169261], // Okra
  [2709929, 169229], // Eggplant
  [2709930, 169229], // Eggplant, fat added
  [2709976, 170428], // Green peppers
  [2709977, 170110], // Red peppers
  [2707436, 168411], // Edamame

  // Potatoes
  [2709524, 170093], // Baked, peel eaten
  [2709384, 170033], // Baked, peel not eaten
  [2709383, 170033], // Baked, peel not specified
  [2709402, 170033], // Roasted, peel not specified
  [2709403, 170093], // Roasted, peel eaten
  [2709406, 170093], // Roasted, peel eaten, with oil
  [2709388, 170440], // Boiled, peel not eaten
  [2709385, 170440], // Boiled, peel not specified
  [2709382, 170440], // Cooking method not specified
  [2709699, 168483], // Sweet potato, baked
  [2709702, 168484], // Sweet potato, boiled
  [2709698, 168483], // Sweet potato, baked, fat not specified
  [2709697, 168484], // Sweet potato, cooking method not specified

  // Beans, cooked from dried
  [2707373, 175200], // Pinto beans
  [2707371, 175200], // Pinto beans, form not specified
  [2707372, 175200], // Pinto beans, with oil
  [2707347, 175200], // Beans, type not specified
  [2707361, 173735], // Black beans
  [2707359, 173735], // Black beans, form not specified
  [2707360, 173735], // Black beans, with oil
  [2707381, 175194], // Kidney beans
  [2707379, 175194], // Kidney beans, form not specified
  [2707380, 175194], // Kidney beans, with oil
  [2707425, 172421], // Lentils
  [2707423, 172421], // Lentils, form not specified
  [2707424, 172421], // Lentils, with oil
  [2707353, 175203], // White beans
  [2707368, 174253], // Lima beans, form not specified
  [2707369, 174253], // Lima beans
  [2707414, 173757], // Chickpeas, form not specified
  [2707415, 173757], // Chickpeas, with oil
  [2707412, 173759], // Blackeyed peas
  [2707420, 172429], // Split peas

  // Meat
  [2705956, 171477], // Chicken breast, roasted, skin not eaten
  [2705955, 171075], // Chicken breast, roasted, skin eaten
  [2705968, 171534], // Chicken breast, grilled, skin not eaten
  [2705966, 171478], // Chicken breast, stewed, skin not eaten
  [2706030, 172388], // Chicken thigh, roasted, skin not eaten
  [2706029, 173625], // Chicken thigh, roasted, skin eaten
  [2706002, 173612], // Chicken drumstick, roasted, skin eaten
  [2706003, 172376], // Chicken drumstick, roasted, skin not eaten
  [2706057, 173630], // Chicken wing, roasted
  [2705934, 171054], // Chicken, roasted, skin not eaten
  [2705932, 171054], // Chicken, roasted, skin not specified
  [2705943, 171054], // Chicken, grilled, skin not eaten
  [2705941, 171054], // Chicken, grilled, skin not specified
  [2705972, 171477], // Chicken breast, sauteed, skin not eaten
  [2706044, 172388], // Chicken thigh, sauteed, skin not eaten
  [2706016, 173612], // Chicken drumstick, sauteed, skin eaten
  [2706064, 173630], // Chicken wing, sauteed
  [2705985, 172380], // Chicken leg, baked, skin not eaten
  [2706109, 171491], // Turkey, light meat, roasted
  [2706104, 171491], // Turkey, part not specified
  [2706137, 172409], // Duck, skin eaten
  [2706140, 172411], // Duck, skin not eaten
  [2706133, 172851], // Ground turkey
  [2705854, 172161], // Ground beef
  [2705855, 171797], // Ground beef patty
  [2705836, 169539], // Strip steak, lean and fat eaten
  [2705829, 173392], // Ribeye steak, lean and fat eaten
  [2705830, 171209], // Ribeye steak, lean only eaten
  [2705841, 170641], // Tenderloin steak
  [2705828, 173392], // Ribeye steak, fat not specified
  [2705832, 168727], // Sirloin steak, fat not specified
  [2705833, 168727], // Sirloin steak, lean and fat eaten
  [2705834, 174054], // Sirloin steak, lean only eaten
  [2705824, 168727], // Beef steak, cut not specified
  [2705823, 168727], // Steak, meat not specified
  [2705831, 169560], // Round steak
  [2705827, 168733], // Flank steak
  [2705838, 173351], // T-bone steak
  [2705847, 171755], // Beef roast
  [2705848, 171208], // Pot roast
  [2705822, 170609], // Beef, cut not specified
  [2705905, 172480], // Lamb
  [2705906, 172489], // Lamb chop
  [2705909, 172644], // Veal chop
  [2705862, 168297], // Pork, cut not specified
  [2705868, 168253], // Pork chop, lean only eaten
  [2705867, 167841], // Pork chop, lean and fat eaten
  [2705866, 167841], // Pork chop, fat not specified
  [2705877, 168250], // Pork tenderloin
  [2705882, 167842], // Pork roast

  // Fish
  [2706286, 175168], // Salmon, baked or broiled
  [2706287, 175168], // Salmon, grilled
  [2706285, 175168], // Salmon, cooking method not specified
  [2706290, 175168], // Salmon, steamed
  [2706319, 175177], // Tilapia, baked or broiled
  [2706320, 175177], // Tilapia, grilled
  [2706318, 175177], // Tilapia, cooking method not specified
  [2706310, 172006], // Tuna, fresh, cooked
  [2706241, 171956], // Cod, baked or broiled
  [2706303, 173718], // Trout, baked or broiled
  [2706235, 175166], // Catfish, baked or broiled

  ...SEASONED_PAIRS,
];
