export const MEDICAL_DISCLAIMER =
  'Sodiary is a diary. It does not diagnose, treat or give medical advice. Its figures are ' +
  'estimates: the sodium in a food varies with brand, recipe and portion. Ask your clinician ' +
  'which daily amount is right for you.';

export const USDA_CITATION =
  'U.S. Department of Agriculture, Agricultural Research Service, Beltsville Human Nutrition ' +
  'Research Center. FoodData Central.';

export const USDA_URL = 'https://fdc.nal.usda.gov/';
