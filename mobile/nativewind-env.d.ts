/// <reference types="nativewind/types" />

// The package ships an empty declaration file for its preset.
declare module 'nativewind/preset';
