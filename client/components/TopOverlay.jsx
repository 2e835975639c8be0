/** An Overlay that may open while another one is showing or closing. */
export { Overlay as TopOverlay } from '@/components/Overlay';
