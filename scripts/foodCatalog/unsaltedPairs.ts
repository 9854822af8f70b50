export type UnsaltedPair = [saltedFdcId: number, unsaltedFdcId: number];

/**
 * Survey foods cooked with salt, each with the SR Legacy record of the same food without it.
 * Foods made with butter, milk or sauce, canned foods and restaurant foods have no pair, because
 * leaving out the salt would not remove their other sodium.
 */
export const UNSALTED_PAIRS: UnsaltedPair[] = [
  // Rice, pasta and grains
  [2708408, 168878], // White rice
  [2708403, 168878], // White rice, fat not specified
  [2708404, 168878], // White rice, made with oil
  [2708402, 168878], // Rice, type not specified
  [2708414, 169704], // Brown rice
  [2708409, 169704], // Brown rice, fat not specified
  [2708424, 168897], // Wild rice
  [2708357, 169737], // Pasta
  [2708358, 168910], // Whole grain pasta
  [2708352, 169732], // Egg noodles
  [2708356, 168914], // Rice noodles
  [2708400, 168917], // Quinoa
  [2708441, 169700], // Couscous
  [2708361, 170285], // Barley
  [2708377, 168871], // Millet

  // Hot cereal, made with water
  [2708381, 173905], // Oatmeal
  [2708365, 171655], // Grits
  [2708434, 171657], // Cream of wheat
  [2708442, 171668], // Whole wheat cereal

  // Vegetables
  [2709645, 169967], // Broccoli, fresh
  [2709646, 169969], // Broccoli, frozen
  [2709852, 169141], // Green beans, fresh
  [2709853, 169963], // Green beans, frozen
  [2709664, 170394], // Carrots, fresh
  [2709665, 169984], // Carrots, frozen
  [2709910, 169999], // Corn, fresh
  [2709911, 168399], // Corn, frozen
  [2709959, 170420], // Green peas, fresh
  [2709960, 170017], // Green peas, frozen
  [2709897, 170397], // Cauliflower, fresh
  [2709898, 170399], // Cauliflower, frozen
  [2709881, 169971], // Brussels sprouts, fresh
  [2709882, 169973], // Brussels sprouts, frozen
  [2709615, 168463], // Spinach, fresh
  [2709616, 169288], // Spinach, frozen
  [2710013, 170472], // Mixed vegetables, frozen
  [2709685, 170018], // Peas and carrots, frozen
  [2709834, 168390], // Asparagus, fresh
  [2709991, 170488], // Summer squash, fresh
  [2709694, 170490], // Winter squash
  [2709950, 170001], // Onions
  [2709577, 170407], // Collards, fresh
  [2709634, 170466], // Turnip greens, fresh
  [2709600, 169238], // Kale, fresh
  [2709889, 169976], // Green cabbage
  [2709937, 169252], // Mushrooms, fresh
  [2709872, 169146], // Beets, fresh
  [2709558, 169131], // Plantain

  // Potatoes
  [2709524, 170093], // Baked, peel eaten
  [2709384, 170033], // Baked, peel not eaten
  [2709388, 170440], // Boiled, peel not eaten
  [2709699, 168483], // Sweet potato, baked
  [2709702, 168484], // Sweet potato, boiled

  // Beans, cooked from dried
  [2707373, 175200], // Pinto beans
  [2707361, 173735], // Black beans
  [2707381, 175194], // Kidney beans
  [2707425, 172421], // Lentils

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
  [2706133, 172851], // Ground turkey
  [2705854, 172161], // Ground beef
  [2705855, 171797], // Ground beef patty
  [2705836, 169539], // Strip steak, lean and fat eaten
  [2705829, 173392], // Ribeye steak, lean and fat eaten
  [2705830, 171209], // Ribeye steak, lean only eaten
  [2705841, 170641], // Tenderloin steak
  [2705868, 168253], // Pork chop, lean only eaten
  [2705867, 167841], // Pork chop, lean and fat eaten
  [2705877, 168250], // Pork tenderloin
  [2705882, 167842], // Pork roast

  // Fish
  [2706286, 175168], // Salmon, baked or broiled
  [2706287, 175168], // Salmon, grilled
  [2706319, 175177], // Tilapia, baked or broiled
  [2706320, 175177], // Tilapia, grilled
  [2706241, 171956], // Cod, baked or broiled
  [2706303, 173718], // Trout, baked or broiled
  [2706235, 175166], // Catfish, baked or broiled
];
