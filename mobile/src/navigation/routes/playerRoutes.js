import { ActivityProvider } from '../../context/ActivityContext';
import { NarratorProvider } from '../../context/NarratorContext';

export const providers = [ActivityProvider, NarratorProvider];
