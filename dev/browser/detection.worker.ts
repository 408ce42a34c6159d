import {expose} from 'comlink';
import {detectBalls} from '@/vision/detectBalls';

expose(detectBalls);
