export { SlideshowLoader as default } from '@/components/slideshow/SlideshowLoader';
