type RenderFunction<Props> = (props: Props, ref: unknown) => unknown;

/** Applies `mapProps` to every render of `component`, a forwardRef of react-native-web. */
export function mapComponentProps<Props>(
  component: unknown,
  mapProps: (props: Props) => Props,
): void {
  const forwardRefComponent = component as { render?: RenderFunction<Props> };
  const { render } = forwardRefComponent;
  if (!render) throw new Error('component has no render function: expected a forwardRef component');
  forwardRefComponent.render = (props, ref) => render(mapProps(props), ref);
}
