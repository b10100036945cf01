import 'expo-router/entry';
import './services/storage/everyStore';
import './services/push/lectureAlerts';
import { registerWidgets } from './widgets/homeScreen';

// What runs while the app is closed is registered here, since no route loads then.
registerWidgets();
