import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import { getImageUri } from "@/lib/content/image-loader";

/** A lesson image's URI: on the device if it is downloaded. Undefined during the look-up. */
export function useImageUri(path: string): string | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["imageUri", path],
    queryFn: () => getImageUri(services, path),
    gcTime: 0,
  }).data;
}
