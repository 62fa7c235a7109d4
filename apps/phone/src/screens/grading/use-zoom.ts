import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Image, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';
import {
  followFingers,
  fingersAt,
  fullWidth,
  MAX_SCALE,
  WHOLE_PHOTO,
  zoomBy,
  type Frame,
  type Fingers,
  type Zoom,
} from './zoom';

export interface Zooming {
  /** For the view that holds the photo. Its children must let touches through. */
  frameProps: ViewProps;
  photoStyle: Animated.WithAnimatedObject<ViewStyle>;
  isZoomed: boolean;
  isLargest: boolean;
  zoomBy(factor: number): void;
}

/** Pinch and drag. Fingers move the photo without a render. `onZoomIn` runs as it grows past its first size. */
export function useZoom(photoUri: string, onZoomIn: () => void): Zooming {
  const [offset] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(1));
  const [isZoomed, setZoomed] = useState(false);
  const [isLargest, setLargest] = useState(false);
  const zoom = useRef(WHOLE_PHOTO);
  const wasMoved = useRef(false);
  const frame = useRef<Frame>({ width: 0, height: 0 });
  const middle = useRef({ x: 0, y: 0 });
  const fingers = useRef<Fingers | null>(null);

  const show = (next: Zoom): void => {
    zoom.current = next;
    offset.setValue(next);
    scale.setValue(next.scale);
    setZoomed(next.scale > 1);
    setLargest(next.scale === MAX_SCALE);
  };

  const move = (next: Zoom): void => {
    const firstScale = fullWidth(frame.current).scale;
    if (zoom.current.scale <= firstScale && next.scale > firstScale) onZoomIn();
    wasMoved.current = true;
    show(next);
  };

  const measure = (measured: Partial<Frame>): void => {
    Object.assign(frame.current, measured);
    if (!wasMoved.current) show(fullWidth(frame.current));
  };

  const onPhotoSize = useEffectEvent((width: number, height: number) =>
    measure({ photoAspect: width / height }),
  );
  useEffect(() => {
    Image.getSize(photoUri, (width, height) => onPhotoSize(width, height));
  }, [photoUri]);

  const readFingers = ({ nativeEvent }: GestureResponderEvent): void => {
    const [first, second] = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - middle.current.x,
      y: pageY - middle.current.y,
    }));
    fingers.current = first ? fingersAt([first, second]) : null;
  };

  const frameProps: ViewProps = {
    onLayout: ({ nativeEvent }) => measure(nativeEvent.layout),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
      const { width, height } = frame.current;
      middle.current = { x: pageX - locationX + width / 2, y: pageY - locationY + height / 2 };
    },
    // A finger that lands or lifts shifts the midpoint, which must not move the photo.
    onResponderStart: readFingers,
    onResponderEnd: readFingers,
    onResponderMove: (event) => {
      const from = fingers.current;
      readFingers(event);
      if (from && fingers.current) move(followFingers(zoom.current, from, fingers.current, frame.current));
    },
  };

  return {
    frameProps,
    photoStyle: { transform: [...offset.getTranslateTransform(), { scale }] },
    isZoomed,
    isLargest,
    zoomBy: (factor) => move(zoomBy(zoom.current, factor, frame.current)),
  };
}
