const DEFAULT_ICON = 'silverware-fork-knife';

const ICON_PATTERNS = [
  ['pizza', /pizza|italian/i],
  ['noodles', /ramen|noodle|asian|chinese|japanese|thai|vietnamese|korean/i],
  ['fish', /sushi|fish|seafood/i],
  ['hamburger', /burger|american/i],
  ['taco', /mexican|tex.mex/i],
  ['food-steak', /steak|grill|barbecue|argentin/i],
  ['rice', /indian|nepal|curry/i],
  ['leaf', /vegan|vegetarian|salad/i],
  ['glass-wine', /tapas|spanish|french|wine/i],
  ['coffee', /coffee|breakfast|brunch/i],
];

export function getCuisineIcon(cuisine) {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(cuisine ?? ''))?.[0] ?? DEFAULT_ICON;
}
