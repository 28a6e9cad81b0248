export * from '@skyperch/app/components/core/Box';
export * from '@skyperch/app/components/core/Icon';
export * from '@skyperch/app/components/core/Spinner';
export * from '@skyperch/app/components/core/Tappable';
