import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/constants/theme';
import { PageTile } from './PageTile';
import type { Thumbnail } from './useThumbnails';

const TILE_WIDTH = 180;

interface Props {
  thumbnails: readonly Thumbnail[];
  chosen: readonly number[];
  onToggle: (page: number) => void;
  frozen: boolean;
}

export function PageGrid({ thumbnails, chosen, onToggle, frozen }: Props) {
  const [columns, setColumns] = useState(3);
  return (
    <View
      style={[styles.grid, frozen && styles.frozen]}
      onLayout={({ nativeEvent }) =>
        setColumns(Math.max(1, Math.floor(nativeEvent.layout.width / TILE_WIDTH)))
      }
    >
      {thumbnails.map(({ page, uri, failures }) => (
        <View key={page} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <PageTile
            page={page}
            thumbnail={failures > 0 ? null : uri}
            chosen={chosen.includes(page)}
            onToggle={() => onToggle(page)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -sizes.gap / 2 },
  cell: { padding: sizes.gap / 2 },
  frozen: { pointerEvents: 'none' },
});
