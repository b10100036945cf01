import 'expo-router/entry';
// A module runs only when first used. These must run at launch, also when the system starts the app with no screen.
import './services/storage/everyStore';
import './services/language';
import './services/push/lectureAlerts';
import { registerWidgets } from './widgets/homeScreen';

registerWidgets();
