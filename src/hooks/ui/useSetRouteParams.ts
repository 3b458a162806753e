import { CommonActions, useNavigation } from '@react-navigation/native';

/** Returns a function that merges values into the current route's parameters, which the URL reflects. */
export function useSetRouteParams<Params extends object>(): (params: Partial<Params>) => void {
    const navigation = useNavigation();
    return (params) => navigation.dispatch(CommonActions.setParams(params));
}
