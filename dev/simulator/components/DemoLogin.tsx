import { Card, SectionHeader, Text } from '@airmark/ui';
import { DEMO_ACCOUNT } from '@dev/demo/demoAccount';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DemoLogin(): ReactElement {
  return (
    <View>
      <SectionHeader title="Demo email and password" />
      <Card>
        <Text selectable>{DEMO_ACCOUNT.email}</Text>
        <Text selectable>{DEMO_ACCOUNT.password}</Text>
      </Card>
    </View>
  );
}
