import {expose} from 'comlink';
import {runAnalysisTask} from '@/engine';

expose(runAnalysisTask);
