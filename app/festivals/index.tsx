export { FestivalListScreen as default } from '@/components/festivals/FestivalListScreen';
