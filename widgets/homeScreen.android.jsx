import { PixelRatio } from 'react-native';
import { FlexWidget, registerWidgetTaskHandler, requestWidgetUpdate, TextWidget } from 'react-native-android-widget';
import { campusMoment } from '@/domain/time/campusTime';
import { getCampus } from '@/services/campus/campusStore';
import { getToday } from '@/services/campus/now';
import { i18next } from '@/services/language';
import { buildSnapshot } from '@/services/widgets/buildSnapshot';
import { snapshotStore } from '@/services/widgets/snapshotStore';
import { ClassWidget } from './ClassWidget';
import kinds from './kinds.json';

const kit = { Box: FlexWidget, Label: TextWidget };

// For a widget that was added before the app's first launch.
const blankSnapshot = () =>
  buildSnapshot({ calendar: { semesters: [] }, today: getToday(), timeZone: getCampus().timeZone, t: i18next.t });

// Nothing runs exactly at midnight, so each drawing works out the day afresh.
async function draw({ widgetName, height }) {
  await snapshotStore.ready;
  const snapshot = snapshotStore.getState().snapshot ?? blankSnapshot();
  const now = campusMoment(Date.now(), snapshot.timeZone);
  const props = { kit, name: widgetName, snapshot, now, height, fontScale: PixelRatio.getFontScale() };
  return { light: <ClassWidget {...props} scheme="light" />, dark: <ClassWidget {...props} scheme="dark" /> };
}

/** Lets Android draw the widgets while the app is closed: when one is added or resized, and every half hour. */
export function registerWidgets() {
  registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') renderWidget(await draw(widgetInfo));
  });
}

export async function publishSnapshot(snapshot) {
  await snapshotStore.setState({ snapshot });
  await Promise.all(kinds.map(({ name }) => requestWidgetUpdate({ widgetName: name, renderWidget: draw })));
}
