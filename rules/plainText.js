/** Lower case, with no accent, ligature or curly apostrophe: the form in which texts are compared. */
export const foldText = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[’‘`´]/g, "'")
    .replace(/œ/g, 'oe');
