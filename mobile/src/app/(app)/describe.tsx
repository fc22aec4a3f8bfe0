export { DescribeScreen as default } from '@/pages/describe/ui/describe-screen';
