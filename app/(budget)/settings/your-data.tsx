export { YourDataScreen as default } from '@/components/privacy/your-data-screen';
