export const CATEGORY_ICONS = {
  study: 'school-outline',
  club: 'flag-outline',
  social: 'people-outline',
  other: 'pricetag-outline',
};
