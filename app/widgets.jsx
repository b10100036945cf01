export { WidgetHelp as default } from '@/components/widgetHelp/WidgetHelp';
