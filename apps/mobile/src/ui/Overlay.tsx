import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A layer over the whole app. iOS drops a Modal, or the photo picker, that opens while another
 * Modal is open or closing, so there the layer is a plain view on the window, which stacks freely.
 */
export function Overlay({ label, onClose, children }: Props): ReactElement | null {
  // A notification can open another screen on top of the one that this belongs to.
  if (!useIsFocused()) return null;

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
