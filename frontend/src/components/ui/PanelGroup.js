import { Children } from 'react';
import { View } from 'react-native';
import PanelItem from './PanelItem';

/** A card of a few rows with dividers. A long list uses PanelItem in a FlatList instead. */
export default function PanelGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <PanelItem key={row.key} index={index} count={rows.length}>
          {row}
        </PanelItem>
      ))}
    </View>
  );
}
