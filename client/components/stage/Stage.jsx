import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeetingLayer } from '@/components/conference/MeetingLayer';
import { IconButton } from '@/components/IconButton';
import { placed } from '@/components/stage/placed';
import { StageCaption } from '@/components/stage/StageCaption';
import { StudentGrid } from '@/components/stage/StudentGrid';
import { Tile } from '@/components/stage/Tile';
import { TileFace } from '@/components/stage/TileFace';
import { TileTag } from '@/components/stage/TileTag';
import { VacantPodium } from '@/components/stage/VacantPodium';
import { useSize } from '@/hooks/useSize';
import { useStage } from '@/hooks/useStage';
import { useAccount } from '@/stores/account';

const CORNER = { x: 0, y: 0 };

function Room({ tiles, podium, stripLabel, grid, handPlaces, turnTo, enlarged, setEnlarged }) {
  const tilesAt = (place, origin = CORNER) =>
    tiles
      .filter((tile) => tile.place === place)
      .map((tile) => (
        <Tile
          key={tile.userId}
          {...tile}
          x={tile.x - origin.x}
          y={tile.y - origin.y}
          handPlace={handPlaces.get(tile.userId)}
        />
      ));
  return (
    <>
      {podium && (
        <View role="group" aria-label="Podium" style={styles.overlay}>
          {podium.shows === 'vacant' && <VacantPodium area={podium.area} />}
          {tilesAt('podium')}
          {tilesAt('inset')}
          {podium.shows === 'screen' && (
            <View style={[placed(podium.area), styles.overScreen]}>
              <IconButton
                label={enlarged ? 'Show the class again' : 'Enlarge the shared screen'}
                icon={enlarged ? 'contract' : 'expand'}
                color="onFill"
                fill="veil"
                onPress={() => setEnlarged(!enlarged)}
              />
            </View>
          )}
        </View>
      )}
      {stripLabel && (
        <View role="group" aria-label="Front of class" style={styles.overlay}>
          <View style={[placed(stripLabel), styles.stripLabel]}>
            <StageCaption color="action">Front of class</StageCaption>
          </View>
          {tilesAt('strip')}
        </View>
      )}
      {grid && <StudentGrid {...{ grid, turnTo }}>{tilesAt('grid', grid.area)}</StudentGrid>}
    </>
  );
}

/**
 * The video with the room's tiles over it once `inside`, or one's own `preview` before that. It
 * stays mounted for the whole visit, so that the camera is asked for only once.
 */
export function Stage({ inside, preview, style }) {
  const [size, onLayout] = useSize();
  const stage = useStage(size);
  const userId = useAccount((account) => account.user?.id);
  const name = useAccount((account) => account.user?.displayName);
  const ownTiles = useMemo(
    () => (preview && size.width > 0 ? [{ userId, source: 'camera', ...CORNER, ...size }] : []),
    [preview, size, userId],
  );
  return (
    <View testID="stage" style={style} onLayout={onLayout}>
      <MeetingLayer
        tiles={inside ? stage.tiles : ownTiles}
        podium={inside && stage.podium ? stage.podium.area : null}
      />
      {inside && <Room {...stage} />}
      {ownTiles.map((rect) => (
        <TileFace
          key="own"
          aria-label="Your camera preview"
          ring="plain"
          source="camera"
          {...{ userId, name, rect }}
        >
          <TileTag large text={name} style={styles.ownName} />
        </TileFace>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
  overScreen: { alignItems: 'flex-end', padding: 6, pointerEvents: 'box-none' },
  stripLabel: { justifyContent: 'center' },
  ownName: { bottom: 10, left: 10, maxWidth: '90%' },
});
