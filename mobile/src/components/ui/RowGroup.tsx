import type { PropsWithChildren, ReactElement } from 'react';
import { Children } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card with a divider between its children. */
export function RowGroup({
  children,
  className,
}: PropsWithChildren<{ className?: string }>): ReactElement {
  return (
    <Card className={className}>
      {/* Every row has a top border; the card clips the first one. */}
      <View className="-mt-px">
        {Children.map(children, (row) =>
          row ? <View className="border-t border-border">{row}</View> : null,
        )}
      </View>
    </Card>
  );
}
