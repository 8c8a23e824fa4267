export { useAreAlertsUnavailable, useConditionsQuery } from './api/alert.queries';
export { ALERT_RADIUS_METERS, type AlertArea, getAlertArea } from './model/alert-area';
