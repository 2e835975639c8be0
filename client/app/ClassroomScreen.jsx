import { useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row, Stack } from '@/components/Stack';
import { CLASS_FEATURES } from '@/config/classFeatures';
import { attendClass } from '@/services/classSync';
import { closePanel, openPanel, standingIn, useClassroom } from '@/stores/classroom';
import { isInClass } from '#rules/classroom.js';
import { can } from '#rules/permissions.js';

const SLICES = CLASS_FEATURES.flatMap((feature) => feature.slice ?? []);
const PANELS = CLASS_FEATURES.flatMap((feature) => feature.panels ?? []);

export function ClassroomScreen({ route }) {
  const { sessionId } = route.params;
  useEffect(() => attendClass(sessionId, SLICES), [sessionId]);
  const state = useClassroom();
  if (!isInClass(state.session, state.me)) return null;
  const panels = PANELS.filter(({ capability = 'watch' }) => can(capability, standingIn(state)));
  const open = panels.find((panel) => panel.key === state.panel?.key);
  return (
    <Stack grow>
      {CLASS_FEATURES.map(({ Banner }, index) => Banner && <Banner key={index} />)}
      <Stack grow>
        {open && (
          <View role="region" aria-label={open.title} style={{ flex: 1 }}>
            <IconButton label="Close panel" icon="close" onPress={closePanel} />
            <open.Component {...state.panel.params} params={state.panel.params} />
          </View>
        )}
      </Stack>
      <Row wrap role="toolbar" aria-label="Class controls">
        {panels.map(({ key, title }) => (
          <Button key={key} compact label={title} onPress={() => openPanel(key)} />
        ))}
      </Row>
    </Stack>
  );
}
