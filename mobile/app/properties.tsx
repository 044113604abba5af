export { PropertiesScreen as PropertiesRoute } from '@/components/pages/properties/PropertiesScreen';
