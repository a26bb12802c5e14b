import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { SPACE } from './tokens';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays in view below what scrolls, and above the keyboard. */
  footer?: ReactNode;
}

export function Page({ children, footer, ...header }: Props): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Header {...header} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.m, paddingTop: 0, gap: SPACE.l },
  footer: { padding: SPACE.m, gap: SPACE.s },
});
