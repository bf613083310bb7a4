import { useEffect, useImperativeHandle, useRef } from 'react';

import { readDeviceState } from './deviceState';
import { createMediaFile } from './mediaFiles';

const FRAME_SIZE = { width: 480, height: 640 };
const FRAME_INTERVAL_MS = 100;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Draws a tennis court and a moving ball. */
function drawFrame(canvas) {
  const context = canvas.getContext('2d');
  context.fillStyle = '#2F7D5B';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#2B5FA8';
  context.fillRect(100, 70, 280, 500);
  context.strokeStyle = '#FFFFFF';
  context.lineWidth = 4;
  context.stroke(new Path2D('M100 70h280v500H100zM100 190h280M100 450h280M240 190v260M80 320h320'));
  context.fillStyle = '#E4F43A';
  context.beginPath();
  context.arc(290, 320 + 200 * Math.sin(Date.now() / 600), 14, 0, 2 * Math.PI);
  context.fill();
}

async function capturePhoto(canvas) {
  const blob = await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg'));
  const file = new File([blob], 'photo.jpg', { type: 'image/jpeg' });
  return createMediaFile(file, { type: 'photo', ...FRAME_SIZE });
}

async function captureVideo(recorder, maxDurationSec) {
  const startTime = Date.now();
  recorder.start();
  const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
  const { data } = await new Promise(resolve => (recorder.ondataavailable = resolve));
  clearTimeout(timer);
  const file = new File([data], 'video.mp4', { type: 'video/mp4' });
  const durationSec = Math.min((Date.now() - startTime) / 1000, maxDurationSec);
  return createMediaFile(file, { type: 'video', durationSec, ...FRAME_SIZE });
}

export function CameraView({ ref, onError }) {
  const canvasRef = useRef(null);
  const recorderRef = useRef(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    drawFrame(canvas);
    const timer = setInterval(() => drawFrame(canvas), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    if (!readDeviceState('hasCamera', true)) {
      onError(new Error('device.hasCamera is false'));
    }
  }, [onError]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => capturePhoto(canvasRef.current),
    recordVideo({ maxDurationSec }) {
      const stream = canvasRef.current.captureStream();
      recorderRef.current = new MediaRecorder(stream, { mimeType: 'video/mp4' });
      return captureVideo(recorderRef.current, maxDurationSec);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return <canvas ref={canvasRef} style={CANVAS_STYLE} {...FRAME_SIZE} />;
}
