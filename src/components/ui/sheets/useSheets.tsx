import { useContext, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { hideToast } from '../../../store/slices/toast';
import { space } from '../../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Row from '../Row';
import type { RowContentProps } from '../RowContent';
import { ShowSheetContext, type SheetRequest } from './SheetProvider';

export interface MenuItem extends Omit<RowContentProps, 'children'> {
  onPress: () => void;
}

interface Confirmation {
  title: string;
  message?: string;
  /** The label of the button that agrees. */
  action: string;
  danger?: boolean;
}

function createSheets(open: (sheet: SheetRequest) => void) {
  return {
    open,

    menu: (title: string, items: MenuItem[]) =>
      open({
        title,
        render: close => (
          <View style={styles.menu}>
            {items.map(({ onPress, ...item }) => (
              <Row
                key={item.label}
                {...item}
                onPress={() => {
                  close();
                  onPress();
                }}
              >
                {/* With no icon, the chevron shows that it can be tapped. */}
                {item.glyph ? null : undefined}
              </Row>
            ))}
          </View>
        ),
      }),

    /** Resolves to whether the user agreed. */
    confirm: ({ title, message, action, danger }: Confirmation) =>
      new Promise<boolean>(answer =>
        open({
          title,
          onClose: () => answer(false),
          render: close => (
            <>
              {!!message && <AppText tone="secondary">{message}</AppText>}
              <Button
                label={action}
                kind={danger ? 'danger' : 'primary'}
                onPress={() => {
                  answer(true);
                  close();
                }}
              />
              <Button label="Cancel" kind="neutral" onPress={close} />
            </>
          ),
        }),
      ),
  };
}

/** Menus, confirmations, popovers and other sheets. */
export function useSheets() {
  const show = useContext(ShowSheetContext);
  const dispatch = useAppDispatch();
  return useMemo(
    () =>
      createSheets(sheet => {
        // An earlier toast would cover the sheet.
        dispatch(hideToast());
        Keyboard.dismiss();
        show(sheet);
      }),
    [show, dispatch],
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -space.lg },
});
