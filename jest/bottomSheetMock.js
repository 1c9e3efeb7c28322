// The library's own mock has no state: a modal is always visible and no callback
// fires. This one adds the open state and the snap index, without animation.
const libraryMock = require('@gorhom/bottom-sheet/mock');
const {useImperativeHandle, useState} = require('react');
const {ScrollView} = require('react-native');

const CLOSED_INDEX = -1;

function useSheet(props, initialIndex, onClose) {
  const [index, setIndex] = useState(initialIndex);

  function snapToIndex(nextIndex) {
    if (nextIndex === index) {
      return;
    }
    setIndex(nextIndex);
    props.onChange?.(nextIndex);
    if (nextIndex === CLOSED_INDEX) {
      onClose?.();
    }
  }

  const close = () => snapToIndex(CLOSED_INDEX);
  useImperativeHandle(props.ref, () => ({
    snapToIndex,
    close,
    forceClose: close,
    dismiss: close,
    present: () => snapToIndex(props.index ?? 0),
    collapse: () => snapToIndex(0),
    expand: () => snapToIndex((props.snapPoints?.length ?? 1) - 1),
  }));

  if (index === CLOSED_INDEX) {
    return null;
  }
  const {handleComponent: Handle, footerComponent: Footer} = props;
  return (
    <>
      {Handle && <Handle />}
      {props.children}
      {Footer && <Footer />}
    </>
  );
}

function BottomSheet(props) {
  return useSheet(props, props.index ?? 0, props.onClose);
}

function BottomSheetModal(props) {
  return useSheet(props, CLOSED_INDEX, props.onDismiss);
}

module.exports = {
  ...libraryMock,
  __esModule: true,
  default: BottomSheet,
  BottomSheetModal,
  BottomSheetFooter: ({children}) => children,
  useBottomSheetScrollableCreator: () => ScrollView,
};
