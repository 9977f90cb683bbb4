// The library's own mock never calls onDismiss, so its modal is replaced.
const libraryMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle } = require('react');

function BottomSheetModal({ ref, onDismiss, children }) {
  useImperativeHandle(ref, () => ({ present: jest.fn(), dismiss: onDismiss }));
  return children;
}

module.exports = {
  __esModule: true,
  ...libraryMock,
  BottomSheetModal,
  useBottomSheetScrollableCreator: () => libraryMock.BottomSheetScrollView,
};
