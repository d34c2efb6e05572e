import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-border bg-card', className)}
      {...props}
    />
  );
}

/** A Card with a hairline between its children. */
export function DividedCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          className={clsx(index > 0 && 'border-t border-border')}
        >
          {child}
        </View>
      ))}
    </Card>
  );
}
