export * from './ExpiredSessionNotice';
