export const MAP_PALETTES = {
  light: {water: '#c3dbea', land: '#f1efe9', foreignLand: '#e7e5df', builtUp: '#e6e2d8', countyLine: '#cfcabd', stateLine: '#8f8b80'},
  dark: {water: '#14293a', land: '#202020', foreignLand: '#1b1b1b', builtUp: '#2b2b2a', countyLine: '#454545', stateLine: '#808080'},
};
