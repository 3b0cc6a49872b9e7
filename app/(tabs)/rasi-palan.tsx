export { RasiPalanScreen as default } from '@/components/palan/RasiPalanScreen';
