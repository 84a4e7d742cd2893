import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';
import { IsInSheetContext } from '@/components/ui/Input';
import { SearchField } from '@/components/ui/SearchField';
import { ServicesContext } from '@/hooks/useServices';
import { useSheetLifecycle } from './useSheetLifecycle';

/** Mounts a sheet's owner. `modalProps` stay usable after `unmount`, as in the library's portal. */
function renderSheetOwner() {
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const onClose = jest.fn();
  const { result, unmount } = renderHook(() => {
    const modalProps = useSheetLifecycle(onClose);
    Object.assign(modalProps.ref, { current: modal });
    return modalProps;
  });
  return { modal, onClose, modalProps: result.current, unmount };
}

describe('a sheet whose owner has unmounted', () => {
  it('ignores a tap', () => {
    const { modalProps, unmount } = renderSheetOwner();
    const { containerComponent: Container } = modalProps;
    const onPress = jest.fn();
    render(
      <Container>
        <Pressable role="button" onPress={onPress} />
      </Container>,
    );

    fireEvent.press(screen.getByRole('button'));
    unmount();
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is dismissed when its opening animation starts', () => {
    const { modal, modalProps, unmount } = renderSheetOwner();

    unmount();
    modalProps.onAnimate(-1, 0);

    expect(modal.dismiss).toHaveBeenCalledTimes(1);
  });

  it('does not call onClose at the end of its closing animation', () => {
    const { onClose, modalProps, unmount } = renderSheetOwner();

    unmount();
    modalProps.onDismiss();

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('a search field in a sheet', () => {
  it('keeps the typed text before the new value has passed through the portal', async () => {
    render(
      <ServicesContext value={{ SheetTextInput: TextInput }}>
        <IsInSheetContext value>
          <SearchField placeholder="Search" value="" onChangeText={jest.fn()} />
        </IsInSheetContext>
      </ServicesContext>,
    );

    fireEvent.changeText(screen.getByLabelText('Search'), 'Léa');

    expect(await screen.findByLabelText('Search')).toHaveDisplayValue('Léa');
  });
});
