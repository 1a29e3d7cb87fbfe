// The provinces and territories, with the ways that people write them.

export const PROVINCES = [
  { code: 'AB', names: ['Alberta', 'Alta'] },
  { code: 'BC', names: ['British Columbia', 'Colombie-Britannique', 'CB'] },
  { code: 'MB', names: ['Manitoba'] },
  { code: 'NB', names: ['New Brunswick', 'Nouveau-Brunswick'] },
  { code: 'NL', names: ['Newfoundland and Labrador', 'Terre-Neuve-et-Labrador', 'Labrador', 'Nfld', 'TNL'] },
  { code: 'NS', names: ['Nova Scotia', 'Nouvelle-Écosse', 'NÉ'] },
  { code: 'NT', names: ['Northwest Territories', 'Territoires du Nord-Ouest', 'NWT', 'TNO'] },
  { code: 'NU', names: ['Nunavut'] },
  { code: 'ON', names: ['Ontario'] },
  { code: 'PE', names: ['Prince Edward Island', 'Île-du-Prince-Édouard', 'PEI', 'ÎPÉ'] },
  { code: 'QC', names: ['Quebec', 'PQ'] },
  { code: 'SK', names: ['Saskatchewan'] },
  { code: 'YT', names: ['Yukon'] },
];
