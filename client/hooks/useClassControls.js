import { useShallow } from 'zustand/react/shallow';

import { CLASS_PANELS } from '@/config/classFeatures';
import { useMediaControls } from '@/hooks/useMediaControls';
import { setHand, takePodium } from '@/services/classCommands';
import { closePanel, openPanel, standingIn, useClassroom } from '@/stores/classroom';
import { can, isStaff } from '#rules/permissions.js';

const MEDIA_LOOKS = {
  mic: { title: 'Microphone', on: ['mic', 'Mic on'], off: ['mic-off', 'Muted'], primary: true },
  camera: { title: 'Camera', on: ['videocam'], off: ['videocam-off'], primary: true },
  screen: { title: 'Share screen', on: ['desktop', 'Sharing'], off: ['desktop', 'Screen'] },
};

function mediaControl([key, control]) {
  if (!control) return null;
  const { on, locked, disabled, toggle } = control;
  const { title, primary, ...looks } = MEDIA_LOOKS[key];
  const [icon, label] = on ? looks.on : looks.off;
  return {
    key,
    title,
    icon,
    label: locked ? 'Locked' : label,
    primary,
    on,
    disabled,
    press: toggle,
  };
}

/**
 * This person's controls, in order, each as
 * `{ key, title, label, icon, primary, tucked, on, disabled, badge, badgeIcon, press }`.
 */
export function useClassControls() {
  const standing = useClassroom(useShallow(standingIn));
  const openKey = useClassroom((state) => state.panel?.key);
  const handIsUp = useClassroom(({ me }) => Boolean(me?.handRaisedAt));
  const onPodium = useClassroom(({ session, me }) => session?.podiumUserId === me?.userId);

  // The list of panels never changes, so their hooks always run in the same order.
  const panels = CLASS_PANELS.map((panel) => {
    const { key, capability } = panel;
    const [badge, offered] = [panel.useBadge?.(), panel.useOffered?.() ?? true];
    if (!offered || !can(capability, { ...standing, verified: true })) return null;
    const on = key === openKey;
    const press = on ? closePanel : () => openPanel(key);
    const disabled = !can(capability, standing);
    return { ...panel, badge: disabled ? 0 : badge, on, disabled, press };
  });

  return [
    ...Object.entries(useMediaControls()).map(mediaControl),
    !isStaff(standing?.role) && {
      key: 'hand',
      title: 'Raise hand',
      label: handIsUp ? 'Raised' : 'Hand',
      icon: 'hand-right',
      primary: true,
      on: handIsUp,
      disabled: !can('participate', standing),
      press: () => setHand(!handIsUp),
    },
    ...panels,
    can('takePodium', standing) &&
      !onPodium && {
        key: 'podium',
        title: 'Take podium',
        label: 'Podium',
        icon: 'easel',
        press: takePodium,
      },
  ].filter(Boolean);
}
