import { USDA_URL } from '@/domain/notices';

export interface AboutLink {
  title: string;
  subtitle: string;
  url: string;
}

export const DATA_SOURCE_LINKS: AboutLink[] = [
  { title: 'USDA FoodData Central', subtitle: 'fdc.nal.usda.gov', url: USDA_URL },
  {
    title: 'Food and Nutrient Database for Dietary Studies (FNDDS) 2021–2023',
    subtitle: 'Foods as people eat them',
    url: 'https://www.ars.usda.gov/northeast-area/beltsville-md-bhnrc/beltsville-human-nutrition-research-center/food-surveys-research-group/docs/fndds/',
  },
  {
    title:
      'National Nutrient Database for Standard Reference, Legacy Release (SR Legacy), April 2018',
    subtitle: 'Ingredients, table salt and unsalted foods',
    url: 'https://fdc.nal.usda.gov/download-datasets',
  },
  {
    title: 'USDA Branded Foods',
    subtitle: 'Packaged foods and barcodes, from the makers’ labels',
    url: 'https://fdc.nal.usda.gov/GBFPD_Documentation',
  },
  {
    title: 'What We Eat in America, NHANES August 2021–August 2023',
    subtitle: 'Categories, and how often each food is eaten',
    url: 'https://www.ars.usda.gov/northeast-area/beltsville-md-bhnrc/beltsville-human-nutrition-research-center/food-surveys-research-group/docs/wweianhanes-overview/',
  },
];

export const LICENCE_LINKS: AboutLink[] = [
  {
    title: 'Inter',
    subtitle: '© The Inter Project Authors. SIL Open Font License 1.1',
    url: 'https://github.com/rsms/inter/blob/master/LICENSE.txt',
  },
  {
    title: 'Ionicons',
    subtitle: '© Ionic. MIT License',
    url: 'https://github.com/ionic-team/ionicons/blob/main/LICENSE',
  },
  {
    title: 'Material Design Icons',
    subtitle: 'Pictogrammers. Apache License 2.0',
    url: 'https://github.com/Templarian/MaterialDesign/blob/master/LICENSE',
  },
];
