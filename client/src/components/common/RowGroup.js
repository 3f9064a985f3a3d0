import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. header is above the rows, without a divider. */
export function RowGroup({ header, children, style }) {
  return (
    <Card isFlush style={style}>
      {header}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
