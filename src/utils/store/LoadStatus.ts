export type LoadStatus = 'idle' | 'loading' | 'loaded' | 'failed';
