export const MAP_PALETTES = {
  light: {water: '#c3dbea', land: '#e6ecdf', foreignLand: '#e7e5df', builtUp: '#f8f6f1', countyLine: '#bfc6b5', stateLine: '#8f8b80'},
  dark: {water: '#14293a', land: '#1d221e', foreignLand: '#1b1b1b', builtUp: '#353432', countyLine: '#4a504a', stateLine: '#808080'},
};
