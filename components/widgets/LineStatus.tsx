export { FollowStatusTag as LineStatusTag } from '@/components/follows/FollowStatus'
