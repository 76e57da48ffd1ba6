// The library's mock renders a modal inline. As on a phone, this one renders it in a portal outside the screens.
jest.mock('@gorhom/bottom-sheet', () => {
  const {Portal, PortalProvider} = require('@gorhom/portal');
  return {...require('@gorhom/bottom-sheet/mock'), BottomSheetModal: Portal, BottomSheetModalProvider: PortalProvider};
});
