import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipChoice } from '@/components/Chip';
import { DeviceNotice, UnavailableNotice } from '@/components/conference/VideoNotices';
import { Meter } from '@/components/Meter';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { SPACE } from '@/constants/theme';
import { useMediaControls } from '@/hooks/useMediaControls';
import { CHOOSABLE_DEVICES } from '@/services/mediaPlatform';
import { useClassroom } from '@/stores/classroom';
import { useConference } from '@/stores/conference';
import { chooseDevice, pluggedIn, useDeviceChoice } from '@/stores/deviceChoice';
import { isStaff } from '#rules/permissions.js';

function MicLevel() {
  const level = useConference((state) => state.micLevel);
  useEffect(() => {
    useConference.setState({ metering: true });
    return () => useConference.setState({ metering: false });
  }, []);
  return (
    <Row>
      <Text variant="secondary" color="muted">
        Level
      </Text>
      <Stack grow>
        <Meter label="Microphone level" value={level} max={1} color="success" />
      </Stack>
    </Row>
  );
}

/** Shown only when there is a choice. Browsers name devices once one has been switched on. */
function DeviceChoice({ kind, label, heading }) {
  const devices = useConference((state) => state.devices);
  const chosen = useDeviceChoice((picks) => pluggedIn(picks, devices)[kind]);
  const options = devices
    .filter((device) => device.kind === kind)
    .map((device) => ({ value: device.id, label: device.label }));
  if (options.length < 2 || !CHOOSABLE_DEVICES.includes(kind)) return null;
  return (
    <>
      {heading && <Text variant="strong">{heading}</Text>}
      <ChipChoice
        label={label}
        options={options}
        value={chosen ?? options[0].value}
        onChange={(deviceId) => chooseDevice(kind, deviceId)}
      />
    </>
  );
}

function SourceToggle({ label, control: { on, disabled, locked, toggle }, hint }) {
  return (
    <Toggle
      label={label}
      hint={locked ? 'Locked by staff' : hint}
      value={on}
      disabled={disabled}
      onChange={toggle}
    />
  );
}

/** In class, a device can be picked before anyone sees or hears it. */
function DeviceControls({ mic, camera, micHint, inClass }) {
  return (
    <>
      <SourceToggle label="Camera" control={camera} />
      {(camera.on || inClass) && <DeviceChoice kind="camera" label="Camera to use" />}
      <SourceToggle label="Microphone" control={mic} hint={micHint} />
      {mic.on && <MicLevel />}
      {(mic.on || inClass) && <DeviceChoice kind="mic" label="Microphone to use" />}
    </>
  );
}

/** Before admission, beside one's own preview. */
export function DeviceCheck() {
  const { mic, camera } = useMediaControls();
  const staff = useClassroom((state) => isStaff(state.role));
  if (!mic) return null;
  return (
    <Stack gap="medium">
      <UnavailableNotice />
      <DeviceNotice />
      <DeviceControls mic={mic} camera={camera} micHint={staff ? null : 'Students enter muted.'} />
    </Stack>
  );
}

export function DevicesPanel() {
  const { mic, camera } = useMediaControls();
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <DeviceControls mic={mic} camera={camera} inClass />
      <DeviceChoice kind="speaker" label="Speaker to use" heading="Speaker" />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACE.medium, padding: SPACE.large } });
