declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module 'react-native-web' {
  import type { ForwardRefRenderFunction } from 'react';
  import type { TextProps } from 'react-native';

  type ForwardRefComponent = { render: ForwardRefRenderFunction<unknown, TextProps> };

  export const Text: ForwardRefComponent;
  export const TextInput: ForwardRefComponent;
}
