import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACE } from './tokens';

export interface HeaderProps {
  title: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

/** A tab has a large title; a screen on top of the tabs has a way back. */
export function Header({ title, actions }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  const isTab = navigation.getParent() !== undefined;
  const hasBack = !isTab && navigation.canGoBack();
  return (
    <View style={[styles.header, { marginTop: useSafeAreaInsets().top }]}>
      {hasBack && <IconButton label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />}
      <Text
        role="heading"
        variant={hasBack ? 'title' : 'headline'}
        style={[styles.title, !hasBack && styles.leading]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1 },
  leading: { marginLeft: SPACE.m - SPACE.xs },
});
