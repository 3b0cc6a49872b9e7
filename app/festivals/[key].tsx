export { FestivalScreen as default } from '@/components/festivals/FestivalScreen';
