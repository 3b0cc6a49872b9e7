export { PanchangamScreen as default } from '@/components/panchangam/PanchangamScreen';
