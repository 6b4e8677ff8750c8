export * from './NextPageFallback';
export * from './PictureLayout';
export * from './QueryFallback';
export * from './RemotePicture';
export * from './Screen';
export * from './ScrollContent';
export * from './usePictureHeader';
export * from './useRefreshControl';
