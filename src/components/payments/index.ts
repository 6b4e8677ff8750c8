export * from './PaymentMethodOptions';
export * from './ScheduleTimeline';
