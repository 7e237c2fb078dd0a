export { ChartsScreen as default } from '@/components/charts/charts-screen';
